import { ALERT_HISTORY_DAYS } from '@salgak/common/alerts';

export const aboutStrings = {
  version: (version) => `버전 ${version}`,
  storedDataTitle: '저장하는 정보',
  // Describes every table that holds user data. A migration that adds such data updates it too.
  storedData: {
    account: {
      title: '계정',
      text: '이메일 주소, 닉네임, 가입 시각, 로그인 유지 기록. 비밀번호와 인증번호는 원래 값을 알 수 없는 형태로만 저장해요.',
    },
    alerts: {
      title: '알림',
      text: `키워드와 조건, 목표 가격, 알림 설정, 최근 ${ALERT_HISTORY_DAYS}일의 받은 알림. 알림을 허용하면 휴대폰의 푸시 토큰, 운영체제 종류와 마지막 등록 시각을 로그아웃할 때까지 저장해요.`,
    },
    activity: {
      title: '활동',
      text: '찜한 상품과 그때의 가격, 댓글, 숨긴 작성자, 신고 내용. 신고된 댓글은 처리될 때까지 당시 내용을 보관해요. 다른 사람에게는 닉네임과 댓글만 보여요.',
    },
    security: {
      title: '부정 이용 방지',
      text: '로그인 시도 횟수를 세려고 이메일 주소와 IP 주소를 알아볼 수 없게 바꿔 약 하루 동안 보관해요. 인증번호만 받고 가입하지 않은 주소는 두 시간 안에 지워요.',
    },
    device: {
      title: '이 휴대폰에만',
      text: '로그인 토큰, 최근 검색어, 화면 테마, 오프라인에서 볼 최근 핫딜.',
    },
    deletion: {
      title: '계정을 삭제하면',
      text: '계정, 알림, 활동 정보를 바로 지워요. 누구인지 알 수 없는 계정 번호와 가입·삭제 시각, ‘삭제된 댓글’ 표시만 남아요.',
    },
  },
  shoppingTitle: '구매하기 전에',
  shopping: {
    affiliate: {
      title: '제휴 링크',
      text: '살각은 상품을 직접 팔지 않아요. 일부 링크로 구매하면 수수료를 받을 수 있지만, 판정과 판매처 순서에는 영향을 주지 않아요.',
    },
    prices: {
      title: '가격',
      text: '모든 가격은 확인한 시점의 값이에요. 최종 가격은 판매처에서 확인해 주세요.',
    },
  },
  contact: '문의하기',
};
