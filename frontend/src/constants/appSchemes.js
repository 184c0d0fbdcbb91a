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

/** The URL schemes of the apps that a page in the in-app browser may open during checkout. */
export const CHECKOUT_APP_SCHEMES = new Set(
  [
    SHOP_SCHEMES,
    WALLET_SCHEMES,
    CARD_AND_BANK_SCHEMES,
    IDENTITY_SCHEMES,
    APP_STORE_SCHEMES,
  ].flatMap((schemes) => schemes.trim().split(/\s+/)),
);
