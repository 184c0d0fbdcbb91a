export const CODE_KINDS = ['travel', 'overseas'];
