import { randomInt, sample } from 'es-toolkit';

const ADJECTIVES = ['알뜰한', '꼼꼼한', '재빠른', '느긋한', '야무진', '똑똑한', '신중한', '용감한'];
const ANIMALS = ['수달', '다람쥐', '부엉이', '펭귄', '고양이', '너구리', '판다', '돌고래'];

/** Returns a nickname such as 알뜰한수달4821. Nicknames need not be unique. */
export function generateNickname() {
  return `${sample(ADJECTIVES)}${sample(ANIMALS)}${randomInt(1000, 10_000)}`;
}
