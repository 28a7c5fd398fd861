import { FormatterContext } from '../../hooks/ui/useFormatter.js';
import { useScreenFormatter } from '../../hooks/useLocale.js';

const FormatterProvider = ({ children }) => (
  <FormatterContext value={useScreenFormatter()}>{children}</FormatterContext>
);

export default FormatterProvider;
