import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useScreenTask } from '../../hooks/useScreenTask';
import { Button } from '../controls/Button';
import { layout, Row } from '../controls/layout';
import { PermissionHelp } from './PermissionHelp';

/**
 * The buttons that send a file. `send(destination, signal)` is a thunk that resolves as `deliverExport` does, and
 * `buttons` has each destination's button.
 */
export function Delivery({ send, buttons }) {
  const dispatch = useDispatch();
  const { run, running } = useScreenTask();
  const [status, setStatus] = useState(null);
  const deliver = (destination) =>
    run(async (signal) => setStatus(await dispatch(send(destination, signal))), destination);
  return (
    <>
      <Row style={layout.wrap}>
        {Object.entries(buttons).map(([destination, button]) => (
          <Button
            key={destination}
            icon={destination === 'share' ? 'share-variant-outline' : 'tray-arrow-down'}
            busy={running === destination}
            onPress={() => deliver(destination)}
            style={layout.grow}
            {...button}
          />
        ))}
      </Row>
      <PermissionHelp permission="photos" denial={status} onRetry={() => deliver('photos')} />
    </>
  );
}
