export const VIEW_NAMES = { side: 'Side', top: 'Top', heel: 'Heel' };

export const SIDE_ONLY_BRUSHWORK = 'Brushwork shows in the side view only';
