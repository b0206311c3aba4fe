import { SIDE_ONLY_BRUSHWORK } from '../../constants/views';

/** One line on what a touch will do next. */
export const hintFor = ({ tool, view, hasStrokes, ...state }) =>
  view !== 'side' && (hasStrokes || tool.isForStrokes) ? SIDE_ONLY_BRUSHWORK : tool.hint(state);
