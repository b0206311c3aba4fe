export const PAGE_SIZE = 12;

export const SORTS = { date: 'Date', name: 'Name' };

export const WIDE_CARD = 240;
