import Page from '../ui/Page.js';
import ScreenFrame from './ScreenFrame.js';

const Screen = ({ footer, reservedBounds, ...pageProps }) => (
  <ScreenFrame footer={footer} reservedBounds={reservedBounds}>
    <Page {...pageProps} />
  </ScreenFrame>
);

export default Screen;
