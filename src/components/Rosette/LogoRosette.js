import { ItemArt } from '../ItemArt/ItemArt.js';
import { Rosette } from './Rosette.js';

// The coin fills the space inside the innermost band.
const COIN_SIZE_FRACTION = 0.37;

export function LogoRosette({ size, children }) {
  return (
    <Rosette size={size}>
      <ItemArt group="logo" size={size * COIN_SIZE_FRACTION} />
      {children}
    </Rosette>
  );
}
