import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_NICKNAME_LENGTH,
  MIN_NICKNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@salgak/common/accounts';

export const signInStrings = {
  signIn: '로그인',
  promptAction: '로그인하기',
  headline: '살 각이 오면 바로 알려 드릴게요',
  tagline: '키워드 알림, 가격 알림, 찜을 쓸 수 있어요.',
  methodLabel: '로그인 방법',
  methods: { code: '인증번호로', password: '비밀번호로' },
  email: '이메일',
  emailPlaceholder: 'name@example.com',
  password: '비밀번호',
  forgotPassword: '비밀번호를 잊었어요',
  firstVisit: '처음이라면 인증번호 확인만으로 가입돼요.',
  storedData: '어떤 정보를 저장하나요?',
  changeEmail: '이메일 다시 입력하기',
  sessionExpired: '로그인이 만료됐어요. 다시 로그인해 주세요.',
};

export const oneTimeCodeStrings = {
  label: '인증번호',
  request: '인증번호 받기',
  title: '메일함을 확인해 주세요',
  instructions: `인증번호 ${CODE_LENGTH}자리를 ${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요.`,
  notReceived: '스팸함도 확인해 주세요',
  resend: '다시 받기',
  resendIn: (seconds) => `${seconds}초 뒤 다시 받기`,
  resent: '인증번호를 다시 보냈어요.',
};

export const passwordStrings = {
  title: (hasPassword) => (hasPassword ? '비밀번호를 바꿀까요?' : '비밀번호를 만들까요?'),
  instructions: (email) => `본인 확인용 인증번호를 보낼게요.\n${email}`,
  newPassword: '새 비밀번호',
  hint: `${MIN_PASSWORD_LENGTH}자 이상. 저장하면 다른 기기에서는 로그아웃돼요.`,
  save: '비밀번호 저장',
  saved: '비밀번호를 저장했어요.',
};

export const accountStrings = {
  title: '계정',
  guestTitle: '로그인이 필요해요',
  nickname: '닉네임',
  nicknameHint: `${MIN_NICKNAME_LENGTH}~${MAX_NICKNAME_LENGTH}자. 댓글에 표시돼요.`,
  editNickname: '닉네임 바꾸기',
  passwordState: (hasPassword) => (hasPassword ? '설정되어 있어요' : '인증번호로만 로그인해요'),
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutMessage: '이 휴대폰으로는 알림이 오지 않아요. 키워드와 찜은 계정에 그대로 남아요.',
  signedOut: '로그아웃했어요.',
  delete: '계정 삭제',
  deleteTitle: '계정을 삭제할까요?',
  deleteMessage:
    '이메일 주소, 키워드, 가격 알림, 찜, 받은 알림이 바로 지워지고 되돌릴 수 없어요. 쓴 댓글은 ‘삭제된 댓글’로 바뀌어요.',
  deleted: '계정을 삭제했어요. 그동안 고마웠어요.',
};
