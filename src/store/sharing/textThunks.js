export const copyText =
  (text, confirmation) =>
  async (_dispatch, _getState, { clipboard, notices }) => {
    if (await clipboard.write(text).catch(() => false)) notices.success(confirmation);
    else notices.error("Couldn't copy. Select the text and copy it yourself.");
  };

/** Empty when the clipboard is, and also when pasting is refused: iOS doesn't tell them apart. */
export const pasteText =
  () =>
  (_dispatch, _getState, { clipboard }) =>
    clipboard.read().catch(() => '');

export const shareCode =
  (code) =>
  (dispatch, _getState, { sender }) =>
    sender.shareText(code).catch((error) => {
      if (error.name !== 'AbortError') dispatch(copyText(code, 'No share sheet here, so the code was copied'));
    });
