/** What a route is, and the schemas that features build theirs from. */
import { z } from 'zod';
import type { Access } from './access';
import { ERROR_STATUS, type ErrorCode } from './errors';
import { LOCALES, MAX_PAGE_SIZE, PAGE_SIZE } from './rules';

export interface Route {
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** For a JSON body that may be larger than usual. */
  maxBytes?: number;
  /** The body is a file's bytes. */
  upload?: { types: string[]; maxBytes: number };
  /** Whether the `Idempotency-Key` header is read. */
  key?: 'required' | 'optional';
  /** The status of a success, when it is not 200. */
  status?: 201 | 204;
  /** `z.void()` for a 204. */
  reply: z.ZodType;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Routes by name, such as `GET /offers/:id`. */
export type RouteTable = Record<`${Method} /${string}`, Route>;

export const id = z.guid().toLowerCase();
export const entryId = z.string().regex(/^\d{1,15}$/, "Not an entry's id");
export const instant = z.iso.datetime();
export const locale = z.enum(LOCALES);

export const typedText = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'Holds a NUL character');

/** What a person writes for others to read: trimmed, not blank, and with nothing that a database or a screen cannot hold. */
export const writtenText = (maxLength: number) =>
  z
    .string()
    .overwrite(text =>
      text
        .replace(/\r\n?/g, '\n')
        .replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '')
        .trim(),
    )
    .max(maxLength)
    .refine(text => /[^\s\p{Cf}\ufffc]/u.test(text), 'Write something');

/** A parameter that is left empty filters nothing. */
export const filter = <Type extends z.ZodType>(type: Type) =>
  z
    .literal('')
    .transform(() => undefined)
    .or(type)
    .optional();

export const named = z.object({ id, name: z.string() });
export const byId = z.object({ id });
export const ok = z.object({ ok: z.literal(true) });

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    items: z.array(item),
    nextCursor: z.string().nullable(),
    edition: z
      .string()
      .optional()
      .describe('Of a list whose order can change. Pages fit together only within one edition'),
  });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  edition?: string;
}

export const errorBody = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  line: z.int().optional(),
  column: z.string().optional(),
  faults: z
    .array(z.object({ line: z.int(), column: z.string().optional(), cause: z.string() }))
    .optional()
    .describe("A file's, up to 100"),
  retryAfterSeconds: z.int().optional(),
  codeIsLive: z.boolean().optional().describe('Whether the code that was last mailed still works'),
  codeLength: z.int().optional().describe('The digits in the code that must be typed'),
  email: z.string().optional().describe('The address that the code went to'),
  erasesAt: instant.optional().describe('When a deletion request is what ended the session'),
});
export type ErrorBody = z.infer<typeof errorBody>;
export type ErrorDetails = Omit<ErrorBody, 'error' | 'message'>;
