const SOURCE_NAMES = { official: '공식 페이지', moderator: '운영팀' };

export function serializeCode(code) {
  return {
    id: code.id,
    kind: code.kind,
    site: code.site,
    siteUrl: code.siteUrl,
    code: code.code,
    benefit: code.benefit,
    expiresAt: code.expiresAt,
    lastCheckedAt: code.lastCheckedAt,
    valid: code.valid,
    source: {
      type: code.sourceType,
      name: SOURCE_NAMES[code.sourceType] ?? code.communityName,
      url: code.sourceUrl,
    },
  };
}
