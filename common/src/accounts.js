import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_SECONDS = 30;
export const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 16;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const MAX_EMAIL_LENGTH = 254;
const RESERVED_NICKNAME_PATTERN = /살각|운영자|운영팀|관리자|탈퇴한|admin|salgak|moderator/i;

const EMAIL_REQUIRED_MESSAGE = '이메일 주소를 입력해 주세요.';
const EMAIL_FORMAT_MESSAGE = '이메일 주소를 다시 확인해 주세요.';
const CODE_MESSAGE = `인증번호 ${CODE_LENGTH}자리를 입력해 주세요.`;
const PASSWORD_REQUIRED_MESSAGE = '비밀번호를 입력해 주세요.';
const NICKNAME_LENGTH_MESSAGE = `닉네임은 ${MIN_NICKNAME_LENGTH}~${MAX_NICKNAME_LENGTH}자로 입력해 주세요.`;

const removeSpaces = (text) => text.replace(/\s/g, '');

export const emailSchema = z
  .string(EMAIL_REQUIRED_MESSAGE)
  .normalize('NFKC')
  .overwrite(removeSpaces)
  .toLowerCase()
  .min(1, EMAIL_REQUIRED_MESSAGE)
  .max(MAX_EMAIL_LENGTH, EMAIL_FORMAT_MESSAGE)
  .pipe(z.email(EMAIL_FORMAT_MESSAGE));

const codeSchema = z
  .string(CODE_MESSAGE)
  .normalize('NFKC')
  .overwrite(removeSpaces)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

const passwordSchema = z
  .string(PASSWORD_REQUIRED_MESSAGE)
  .normalize('NFC')
  .max(MAX_PASSWORD_LENGTH, `비밀번호는 ${MAX_PASSWORD_LENGTH}자까지 쓸 수 있어요.`);

const nicknameSchema = z
  .string(NICKNAME_LENGTH_MESSAGE)
  .normalize('NFC')
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(MIN_NICKNAME_LENGTH, NICKNAME_LENGTH_MESSAGE)
  .max(MAX_NICKNAME_LENGTH, NICKNAME_LENGTH_MESSAGE)
  .regex(/^[가-힣ㄱ-ㅣ\w ]*$/, '닉네임에는 한글, 영문, 숫자, 밑줄(_)만 쓸 수 있어요.')
  .refine(
    (text) => !RESERVED_NICKNAME_PATTERN.test(removeSpaces(text)),
    '쓸 수 없는 닉네임이에요.',
  );

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSignInSchema = z.object({ email: emailSchema, code: codeSchema });

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, PASSWORD_REQUIRED_MESSAGE),
});

export const passwordChangeSchema = z.object({
  code: codeSchema,
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `비밀번호는 ${MIN_PASSWORD_LENGTH}자 이상으로 입력해 주세요.`,
  ),
});

export const passwordResetSchema = passwordChangeSchema.extend({ email: emailSchema });

export const profileSchema = z.object({ nickname: nicknameSchema });
