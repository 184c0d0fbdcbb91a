import { ALERT_HISTORY_DAYS, KEYWORD_PREVIEW_DAYS } from '@salgak/common/alerts';
import { formatNumber, formatWon } from '@salgak/common/money';

export const alertStrings = {
  subtitle: '기다리던 핫딜이 뜨면 바로 알려 드려요',
  quietSubtitle: (hours) => `${hours} 알림은 모아서 한 번에 보내요`,
  pushOffSubtitle: '푸시 알림을 꺼 두었어요. 마이에서 켤 수 있어요',
  sectionLabel: '알림 종류',
  sections: { keywords: '키워드', watches: '가격 알림', history: '받은 알림' },
  guestTitle: '원하는 핫딜을 놓치지 마세요',
  guestMessage: '키워드나 목표 가격을 정해 두면\n핫딜이 올라올 때 바로 알려 드려요.',
};

export const keywordStrings = {
  label: '키워드',
  placeholder: '예: 에어팟 프로',
  add: '추가',
  addCondition: '조건',
  addConditionLabel: '조건 설정',
  removeCondition: (label) => `${label} 조건 지우기`,
  excludedWords: '제외할 단어',
  excludedWordsPlaceholder: '예: 케이스, 필름',
  excludedWordsHint: '여러 개는 쉼표로 나눠 주세요.',
  maxPrice: '최고 가격',
  maxPriceHint: '가격이 적혀 있지 않은 글도 알려 드려요.',
  noMaxPrice: '제한 없음',
  excluding: (words) => `${words} 제외`,
  atMost: (price) => `${formatWon(price)} 이하`,
  previewCount: (count) =>
    `지난 ${KEYWORD_PREVIEW_DAYS}일이었다면 ${formatNumber(count)}번 알렸어요`,
  previewEmpty: `지난 ${KEYWORD_PREVIEW_DAYS}일 동안은 맞는 핫딜이 없었어요`,
  previewEmptyHint: '단어를 줄이면 더 많이 찾을 수 있어요.',
  listTitle: '내 키워드',
  weeklyCount: (count) => (count > 0 ? `이번 주 ${count}번` : '이번 주 알림 없음'),
  toggle: (text) => `${text} 알림`,
  edit: (text) => `${text} 수정`,
  editTitle: '키워드 수정',
  delete: (text) => `${text} 삭제`,
  deleted: (text) => `‘${text}’ 키워드를 삭제했어요.`,
  added: (text) => `‘${text}’ 핫딜이 올라오면 알려 드릴게요.`,
  subscribe: '키워드 알림 받기',
  subscribed: '알림 받는 중',
  emptyTitle: '기다리는 상품이 있나요?',
  matchingRule: '제목에 키워드의 단어가 모두 들어간 핫딜이 올라오면 알려 드려요.',
};

export const watchStrings = {
  add: '더 내려가면 알림 받기',
  remove: '가격 알림 끄기',
  removeNamed: (name) => `${name} 가격 알림 끄기`,
  summary: (price) => `${formatWon(price)}보다 내려가면 알려 드릴게요.`,
  removed: '가격 알림을 껐어요.',
  target: '목표 가격',
  targetTitle: '얼마가 되면 알려 드릴까요?',
  targetHint: '이 가격보다 내려가면 알려 드려요.',
  targetPrice: (price) => `목표 ${formatWon(price)} 미만`,
  editTarget: '목표 수정',
  currentPrice: (price) => `현재 최저가 ${formatWon(price)}`,
  noCurrentPrice: '지금 확인된 가격이 없어요',
  discountPreset: (percent) => `${percent}% 싸게`,
  lowestEverPreset: '역대 최저가',
  reached: '목표 도달',
  now: '현재',
  notified: (price) => `${formatWon(price)}에 알렸어요`,
  reset: '다시 알림 받기',
  emptyTitle: '지켜보는 상품이 없어요',
  emptyMessage: '상품에서 종을 누르면\n가격이 내려갈 때 알려 드려요.',
  emptyAction: '가격 내린 상품 보기',
};

export const alertHistoryStrings = {
  deferred: '방해 금지로 보류',
  deleted: '삭제된 글',
  retention: `최근 ${ALERT_HISTORY_DAYS}일 동안의 알림을 보여 드려요.`,
  emptyTitle: '아직 받은 알림이 없어요',
  emptyAction: '키워드 추가하기',
};

export const pushStrings = {
  channelName: '핫딜과 가격 알림',
  bannerTitle: '휴대폰 알림이 꺼져 있어요',
  bannerMessage: '알림은 ‘받은 알림’에만 쌓여요.',
  openSettings: '설정 열기',
  allow: '알림 켜기',
  settingsTitle: '알림 설정',
  toggle: '푸시 알림',
  toggleHint: '꺼도 ‘받은 알림’에는 남아요',
  permission: '휴대폰 알림 권한',
  permissions: { granted: '허용됨', denied: '거부됨', undetermined: '허용 전' },
};

export const quietHoursStrings = {
  title: '방해 금지 시간',
  off: '꺼져 있어요',
  bounds: { quietStart: '시작', quietEnd: '끝' },
  hour: '시',
  minute: '분',
  summary: (end) => `알림을 모아 한국 시간 ${end}에 보내요.`,
  sameTimes: '시작과 끝이 같으면 방해 금지가 꺼져요.',
  turnOff: '끄기',
};
