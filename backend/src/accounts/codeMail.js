import { CODE_LIFETIME_MINUTES } from '@salgak/common/accounts';
import { pick } from 'es-toolkit';
import { ApiError } from '../core/errors.js';

const HEADING = '인증번호를 앱에 입력해 주세요';
const LIFETIME_NOTE = `${CODE_LIFETIME_MINUTES}분 동안 한 번만 쓸 수 있어요.`;
const SECRECY_NOTE = '다른 사람에게는 알려 주지 마세요.';
const FOOTER = '직접 요청하지 않았다면 이 메일은 무시해도 괜찮아요.';

// Mail clients support only tables and inline styles reliably.
const renderHtml = (code) => `<!doctype html>
<html lang="ko">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>살각 인증번호</title>
</head>
<body style="margin:0;padding:32px 16px;background:#F5F2EE">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:440px;background:#FFFFFF;border-radius:24px;overflow:hidden;
      font-family:Pretendard,'Apple SD Gothic Neo','Malgun Gothic',sans-serif;word-break:keep-all">
    <tr>
      <td style="padding:22px 28px;background:#0F766E;color:#FFFFFF;font-size:24px;font-weight:800">살각</td>
    </tr>
    <tr>
      <td style="padding:28px">
        <h1 style="margin:0;color:#111827;font-size:19px">${HEADING}</h1>
        <p style="margin:20px 0;padding:20px 0;border-radius:16px;background:#E3F3F0;color:#0F766E;
          font-size:34px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
        <p style="margin:0;color:#111827;font-size:15px;line-height:1.6">
          ${LIFETIME_NOTE}<br>${SECRECY_NOTE}
        </p>
      </td>
    </tr>
    <tr>
      <td style="padding:16px 28px;background:#F7F5F2;color:#5F6673;font-size:13px;line-height:1.6">${FOOTER}</td>
    </tr>
  </table>
</body>
</html>`;

export async function sendCodeMail({ mailer, logger }, email, code) {
  try {
    await mailer.send({
      to: email,
      subject: `[살각] 인증번호 ${code}`,
      text: [`${HEADING}.`, code, `${LIFETIME_NOTE} ${SECRECY_NOTE}`, FOOTER].join('\n\n'),
      html: renderHtml(code),
    });
  } catch (error) {
    // The error's message quotes the server's reply, which can contain the address.
    logger.error(pick(error, ['name', 'code', 'command', 'responseCode']), 'sending mail failed');
    throw new ApiError({
      status: 503,
      code: 'mail_unavailable',
      message: '인증 메일을 보내지 못했어요. 주소를 확인하고 잠시 후 다시 시도해 주세요.',
    });
  }
}
