import { isChallengePage } from '../../core/http/isChallengePage.js';

const BLOCK_TITLE = /^(Captcha Interception|NAVER 로그인|네이버 : 로그인)|에러페이지|시스템오류/;
const BLOCK_NOTICE = /쇼핑 서비스 접속이 일시적으로 제한|사용자 활동 검토 요청/;
const ALIEXPRESS_CAPTCHA_REDIRECT = '_____tmd_____/punish';

/** Healthy pages also contain words such as "captcha", so only these exact signs are evidence. */
export function isBlockPage($) {
  return (
    isChallengePage($) ||
    BLOCK_TITLE.test($('title').first().text().trim()) ||
    BLOCK_NOTICE.test($('body').text()) ||
    $('script').text().includes(ALIEXPRESS_CAPTCHA_REDIRECT)
  );
}
