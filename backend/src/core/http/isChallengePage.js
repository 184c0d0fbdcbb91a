const CLOUDFLARE_TITLE = /^(Just a moment|잠시만 기다리십시오|Attention Required! \| Cloudflare)/;

/**
 * Whether a parsed page is a Cloudflare or Akamai interstitial. Ordinary pages also load
 * Cloudflare's `challenge-platform` script, so that script is not evidence.
 */
export function isChallengePage($) {
  const title = $('title').first().text().trim();
  return (
    CLOUDFLARE_TITLE.test(title) ||
    $('script').text().includes('_cf_chl_opt') ||
    $('#sec-if-cpt-container').length > 0 ||
    (title === 'Access Denied' && $('body').text().includes('edgesuite'))
  );
}
