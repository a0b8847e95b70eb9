// Writes src/api/schema.ts from the server's OpenAPI file: the types, and validators of the same shapes.
import {readFile, writeFile} from 'node:fs/promises';
import generateTypes, {astToString} from 'openapi-typescript';
import {parse} from 'yaml';

const inputUrl = new URL('../server/openapi.yaml', import.meta.url);
const outputUrl = new URL('../src/api/schema.ts', import.meta.url);

/** Returns the valibot expression of `schema`. It checks the shape, and not formats or ranges. */
function buildValidator(schema) {
  if (schema.nullable) {
    return `v.nullable(${buildValidator({...schema, nullable: false})})`;
  }
  if (schema.$ref) {
    return `v.lazy(() => validators.${schema.$ref.split('/').at(-1)})`;
  }
  if (schema.allOf) {
    return `v.intersect([${schema.allOf.map(buildValidator).join(', ')}])`;
  }
  if (schema.enum) {
    return `v.picklist(${JSON.stringify(schema.enum)})`;
  }
  switch (schema.type) {
    case 'string':
      return 'v.string()';
    case 'boolean':
      return 'v.boolean()';
    case 'integer':
    case 'number':
      return 'v.number()';
    case 'array':
      return `v.array(${buildValidator(schema.items)})`;
    case 'object':
      return buildObjectValidator(schema);
    default:
      throw new Error(`buildValidator does not support the schema ${JSON.stringify(schema)}`);
  }
}

function buildObjectValidator({properties = {}, required = []}) {
  const entries = Object.entries(properties).map(([name, schema]) => {
    const validator = buildValidator(schema);
    return `"${name}": ${required.includes(name) ? validator : `v.optional(${validator})`}`;
  });
  return `v.object({${entries.join(', ')}})`;
}

function formatEntries(entries) {
  return entries.map(([name, schema]) => `    "${name}": ${buildValidator(schema)},`).join('\n');
}

function listResponseSchemas({paths, components}) {
  return Object.entries(paths).flatMap(([path, {get}]) => {
    const declared = get?.responses['200'];
    const response = declared?.$ref
      ? components.responses[declared.$ref.split('/').at(-1)]
      : declared;
    const schema = response?.content?.['application/json']?.schema;
    return schema ? [[path, schema]] : [];
  });
}

const specification = parse(await readFile(inputUrl, 'utf8'));
const types = astToString(await generateTypes(inputUrl, {defaultNonNullable: false}));

await writeFile(
  outputUrl,
  `// Generated from server/openapi.yaml by \`npm run generate\`. Do not edit.
import * as v from "valibot";

${types}
/** The validator of each schema. */
export const validators: Record<keyof components["schemas"], v.GenericSchema> = {
${formatEntries(Object.entries(specification.components.schemas))}
};

/** The validator of each GET operation's JSON response. */
export const responseValidators = {
${formatEntries(listResponseSchemas(specification))}
};
`,
);
