import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useChosenTheme } from '../../hooks/layout/useChosenTheme';
import Glyph from '../common/Glyph';

const PAPER_SETTINGS = { icon: props => <Glyph {...props} /> };

/** Paper, in the theme that the owner chose. */
export default function Themed({ children }) {
  return (
    <PaperProvider theme={useChosenTheme()} settings={PAPER_SETTINGS}>
      <StatusBar barStyle="light-content" />
      {children}
    </PaperProvider>
  );
}
