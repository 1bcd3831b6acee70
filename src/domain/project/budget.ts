import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  vndSchema,
} from '../schemas';
import { sideSchema } from './project';

export const budgetItemFieldsSchema = z.object({
  category: nameSchema,
  estimated: vndSchema.default(0),
  actual: vndSchema.default(0),
  payer: sideSchema.default('both'),
  vendorId: idSchema.nullable().default(null),
  note: noteSchema,
});

export const budgetItemServerFieldsSchema = z.object({
  /** The accepted marketplace quote that created or filled the item. */
  quoteId: idSchema.nullable().default(null),
});

export const paymentFieldsSchema = z.object({
  budgetItemId: idSchema,
  title: nameSchema,
  amount: vndSchema,
  dueDate: dateSchema,
  paidDate: dateSchema.nullable().default(null),
});

export const vendorFieldsSchema = z.object({
  name: nameSchema,
  service: optionalNameSchema,
  contact: optionalNameSchema,
  quotedPrice: vndSchema.nullable().default(null),
  note: noteSchema,
  /** The vendor's marketplace Page, or null for a vendor that is not on the app. */
  pageId: idSchema.nullable().default(null),
});
