import Page from '../ui/Page.js';
import ScreenFrame from './ScreenFrame.js';

const Screen = ({ footer, ...pageProps }) => (
  <ScreenFrame footer={footer}>
    <Page {...pageProps} />
  </ScreenFrame>
);

export default Screen;
