import { SPACING } from '../../theme/tokens.js';
import { EmptyState } from '../EmptyState/EmptyState.js';
import { Icon } from '../Icon/Icon.js';
import { Column } from '../Layout/Layout.js';
import { Rosette } from './Rosette.js';

/** A message centered in the free space of a navy screen. */
export function RosetteMessage({ icon, title, message }) {
  return (
    <Column justify="center" style={{ flexGrow: 1, paddingBottom: SPACING.xl }}>
      <EmptyState
        title={title}
        message={message}
        illustration={
          <Rosette size={240}>
            <Icon name={icon} size={52} />
          </Rosette>
        }
      />
    </Column>
  );
}
