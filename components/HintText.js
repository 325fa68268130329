import { colors } from '../styles/colors';
import AppText from './AppText';

export default function HintText(props) {
  return <AppText variant="detail" color={colors.secondaryText} {...props} />;
}
