export const MAX_WISHES = 500;
export const WISH_PAGE_SIZE = 30;
