export function serializeUser(user) {
  return {
    id: user.id,
    email: user.email,
    nickname: user.nickname,
    hasPassword: Boolean(user.passwordHash),
    createdAt: user.createdAt,
  };
}

export function serializeSession({ user, tokens }) {
  return {
    accessToken: tokens.accessToken,
    refreshToken: tokens.refreshToken,
    user: serializeUser(user),
  };
}
