import { BRANDS } from '../../../titles/vocabulary/brands.js';
import { CATEGORY_VOCABULARIES } from '../../../titles/vocabulary/categories/index.js';
import { parseWords } from '../../../titles/vocabulary/parseTerms.js';

const PRODUCT_KINDS = CATEGORY_VOCABULARIES.flatMap(({ kinds }) =>
  kinds.flatMap(({ name, aliases }) => [name, ...aliases].map((word) => word.toLowerCase())),
);

const MAKERS = BRANDS.map(({ name }) => name.toLowerCase());

const DESCRIPTORS = parseWords(`
  남성 여성 무선 유선 유무선 게이밍 블루투스 스마트 휴대용 차량용 탁상용 가정용 업소용 사무용 여행용 다용도
  접이식 충전식 충전 자동 전동 고속 초고속 급속 스탠드 스탠드형 벽걸이 핸디 핸디형 리모컨 인버터 기계식 오픈형
  노이즈캔슬링 일체형 올인원 본체 본품 용기 대형 소형 경량 방수 냉감 쿨링 냉각 아이스 논슬립 실리콘 항균
  반팔 긴팔 밴딩 와이드 스판 코튼 나일론 스트레치 베이직 캐주얼 라운드 무지 오버핏 트레이닝 러닝 스포츠
  방한 방풍 발열 보온 극세사 워셔블 김장용 세척 노지 햅쌀
  고농축 초고농축 액체 세탁 캡형 천연 천연펄프 친환경 약산성 자외선 차단 오리지널 플레인
  냉동 냉장 한돈 구이용 수제 손질 생물 반건조 자연산 유기농 무농약 무항생제 식물성 특품 혼합 모둠 멀티팩
  신비 천도 대추 방울 초당 포기 배추 열무 대패 한입 성주 제주 완도 경북 전라도 미국산 호주산 수입산 국내가공
  엑스트라버진 저온압착 드링크 단백질 프로틴 지포스 라데온 라이젠 rtx bldc usb led rgb ai pc pd nvme`);

const isPolysyllabic = (word) => word.length > 1;

/** Kinds and adjectives, which a title can add or leave out without naming another product. */
export const GENERIC_WORDS = [...PRODUCT_KINDS, ...DESCRIPTORS].filter(isPolysyllabic);

/** Words that many unrelated products share, so that agreeing on them proves little. */
export const COMMON_WORDS = [...GENERIC_WORDS, ...MAKERS.filter(isPolysyllabic)];
