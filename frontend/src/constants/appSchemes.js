const SHOP_SCHEMES = `
  aliexpress auction coupang elevenst gmarket kurly lotteon musinsa naversearchapp ohouse ssg
`;

const WALLET_SCHEMES = `
  kakaopay kakaotalk lpayapp naverpayapp nidlogin payco samsungpay shinsegaeeasypayment
  smilepayapp supertoss
`;

const CARD_AND_BANK_SCHEMES = `
  citimobileapp cloudpay com.wooricard.wcard hanawalletmembers hdcardappcardansimclick ispmobile
  kakaobank kb-acp kbbank kftc-bankpay liivbank lotteappcard lottesmartpay monimopay monimopayauth
  mpocket.online.ansimclick newliiv newsmartpib nhallonepayansimclick nhappcardansimclick
  nonghyupcardansimclick shinhan-sr-ansimclick smhyundaiansimclick smshinhanansimclick wooripay
`;

const IDENTITY_SCHEMES = 'ktauthexternalcall tauthlink upluscorporation';

const APP_STORE_SCHEMES = 'itms-apps itms-appss market';

const toSchemeSet = (...lists) => new Set(lists.flatMap((schemes) => schemes.trim().split(/\s+/)));

/** The apps that a checkout cannot go on without. A page in the in-app browser may open them. */
export const PAYMENT_APP_SCHEMES = toSchemeSet(
  WALLET_SCHEMES,
  CARD_AND_BANK_SCHEMES,
  IDENTITY_SCHEMES,
);

/** The apps that pages and their advertisements try to open unasked. They need a confirmation. */
export const PROMOTED_APP_SCHEMES = toSchemeSet(SHOP_SCHEMES, APP_STORE_SCHEMES);
