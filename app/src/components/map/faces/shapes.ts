export {Circle, Path, Rect, Svg, Text} from 'react-native-svg';
