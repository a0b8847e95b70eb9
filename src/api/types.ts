import type {UseQueryResult} from '@tanstack/react-query';
import type {components, paths} from './schema';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of openapi.yaml that have an operation for the method `M`. */
export type Path<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends {responses: unknown} ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends Path<M>> = paths[P][M];

type PathOption<O> = O extends {parameters: {path: infer Values}} ? {path: Values} : {path?: never};

/** Not distributed over `O`: a third union in RequestInput would exceed the compiler's size limit. */
type QueryOption<O> = {query?: O extends {parameters: {query?: infer Values}} ? Values : never};

type BodyOption<O> = O extends {requestBody: {content: infer Content}}
  ? {body: Content extends {'application/json': infer Body} ? Body : FormData}
  : {body?: never};

/** The `path`, `query` and `body` that an operation takes. */
export type RequestInput<M extends Method, P extends Path<M>> = PathOption<Operation<M, P>> &
  QueryOption<Operation<M, P>> &
  BodyOption<Operation<M, P>>;

type ContentOf<Response> = Response extends {content: infer Content}
  ? Content[keyof Content]
  : void;

/** The body of an operation's successful response. */
export type ResponseBody<M extends Method, P extends Path<M>> = Operation<M, P> extends {
  responses: infer Responses;
}
  ? ContentOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

/** The part of a query's result that the state components read. */
export type ReadResult<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching'
> & {refetch: () => unknown};
