import { addKoreanDays, formatKoreanTime, fromKoreanTime } from '@salgak/common/koreanTime';
import { markup } from '../markup.js';

const STAY_PERIOD_DAYS = 90;

const formatDay = (day) => formatKoreanTime(fromKoreanTime(day), 'yyyy년 M월 d일');

/** Uses the class names that iHerb's page is reported to have. */
function renderIherbCard({ code, benefit, expiresAt, isEnded }) {
  return markup`
    <li class="promotion-card">
      ${isEnded && markup`<span class="badge">종료</span>`}
      <h3>${benefit}</h3>
      <input class="code" readonly value="${code}"><button>적용</button>
      ${expiresAt && markup`<p class="promo-expires-at">만료일: ${formatDay(expiresAt)}</p>`}
      <a class="promo-link" href="/specials">쇼핑하기</a>
    </li>`;
}

function renderPeriods(expiresAt) {
  return markup`
    <dl>
      <dt>숙박 기간</dt><dd>${formatDay(addKoreanDays(expiresAt, STAY_PERIOD_DAYS))}까지</dd>
      <dt>예약 기간</dt><dd>${formatDay(expiresAt)}까지</dd>
    </dl>`;
}

/** Invented markup: no saved page of a travel site was available. */
function renderTravelCard({ code, benefit, expiresAt, isEnded }) {
  return markup`
    <article>
      ${isEnded && markup`<span class="badge">선착순 소진</span>`}
      <h3>${benefit}</h3>
      <p>할인코드: <strong>${code}</strong></p>
      ${expiresAt && renderPeriods(expiresAt)}
      <p>수량 소진 시 조기 종료될 수 있습니다.</p>
    </article>`;
}

export function renderOfferPage(site, offers) {
  const cards =
    site.kind === 'travel'
      ? offers.map(renderTravelCard)
      : markup`<ul>${offers.map(renderIherbCard)}</ul>`;
  return markup`<!DOCTYPE html>
    <html lang="ko">
      <head><meta charset="utf-8"><title>${site.name} 할인 및 프로모션</title></head>
      <body>
        <h1>${site.name} 할인 및 프로모션</h1>
        <main>${cards}</main>
        <p>모든 혜택은 다른 프로모션과 함께 사용할 수 없으며 일부 상품에는 적용되지 않습니다.
          결제 단계에서 혜택이 적용되었는지 꼭 확인해 주세요. 주문이나 예약을 취소하면 사용한 혜택은
          복원되지 않을 수 있습니다.</p>
      </body>
    </html>`.toString();
}
