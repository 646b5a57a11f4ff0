import { array, object, string, type InferType } from 'yup';

const regionSchema = string()
  .matches(/^[A-Z]{2}$/, 'region must be two capital letters, such as US')
  .required();

const REQUEST_SCHEMAS = {
  search: object({
    type: string<'search'>().required(),
    text: string().defined(),
    kind: string().oneOf(['residential', 'business']).required(),
    businessType: string(),
    communityIds: array(string().required()),
  }),
  dialPad: object({ type: string<'dialPad'>().required(), digits: string().defined() }),
  callerId: object({
    type: string<'callerId'>().required(),
    number: string().defined(),
    region: regionSchema,
  }),
  parseNumber: object({
    type: string<'parseNumber'>().required(),
    input: string().defined(),
    region: regionSchema,
  }),
};

type RequestType = keyof typeof REQUEST_SCHEMAS;

export type QueryRequest = InferType<(typeof REQUEST_SCHEMAS)[RequestType]>;

const envelopeSchema = object({
  type: string()
    .oneOf(Object.keys(REQUEST_SCHEMAS) as RequestType[])
    .required(),
})
  .label('request')
  .required();

/** Throws an error that names the invalid field. A null field counts as an absent one. */
export function parseRequest(line: string): QueryRequest {
  const fields: unknown = JSON.parse(line, (_, value: unknown) => value ?? undefined);
  const { type } = envelopeSchema.validateSync(fields, { strict: true });
  return REQUEST_SCHEMAS[type].validateSync(fields, { strict: true });
}
