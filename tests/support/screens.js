// Drives the whole app under Jest.
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const SLOW = { timeout: 30_000 };

const user = userEvent.setup();

export const tap = async (testID) => user.press(await screen.findByTestId(testID, {}, SLOW));
export const tapText = async (text) => user.press(await screen.findByText(text, {}, SLOW));
export const tapLabel = async (label) => user.press(await screen.findByLabelText(label, {}, SLOW));
export const see = async (text) => expect(await screen.findByText(text, {}, SLOW)).toBeOnTheScreen();

/** Jest lays nothing out, so every view that waits for a size is given one. */
export const layOut = () =>
  screen.root
    .findAll((node) => typeof node.type === 'string' && node.props.onLayout && !node.props.horizontal)
    .forEach((node) =>
      fireEvent(node, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 120, height: 400 } }, persist() {} }),
    );
