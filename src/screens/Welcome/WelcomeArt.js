import { View, useWindowDimensions } from 'react-native';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { LogoRosette } from '../../components/Rosette/LogoRosette.js';
import { styles } from './styles.js';

// Positions and sizes are fractions of the rosette's size.
const SATELLITES = [
  { group: 'sovereign', left: 0.07, top: 0.14, scale: 0.19, rotate: '-12deg' },
  { group: 'bar', left: 0.74, top: 0.11, scale: 0.2, rotate: '14deg' },
  { group: 'marengo', left: 0.13, top: 0.69, scale: 0.15, rotate: '-8deg' },
  { group: 'maple_leaf', left: 0.71, top: 0.68, scale: 0.18, rotate: '10deg' },
];
const TEXT_AND_BUTTONS_HEIGHT = 490;

export function WelcomeArt() {
  const { width, height } = useWindowDimensions();
  const size = Math.max(150, Math.min(width * 0.88, height - TEXT_AND_BUTTONS_HEIGHT));
  return (
    <LogoRosette size={size}>
      {SATELLITES.map(({ group, left, top, scale, rotate }) => (
        <View
          key={group}
          style={[
            styles.satellite,
            { left: left * size, top: top * size, transform: [{ rotate }] },
          ]}
        >
          <ItemArt group={group} size={scale * size} />
        </View>
      ))}
    </LogoRosette>
  );
}
