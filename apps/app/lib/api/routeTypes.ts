import type { paths } from "./generated/schema";

export type Method = "get" | "post" | "patch" | "delete";

/** The routes that support `M`. */
type Route<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends undefined ? never : R;
}[keyof paths];

type Operation<M extends Method, R extends keyof paths> = paths[R][M];

type ParametersOf<O> = O extends { parameters: infer P }
  ? Omit<P, "header" | "cookie">
  : never;

type BodyOf<O> = O extends {
  requestBody: { content: { "application/json": infer Body } };
}
  ? { body: Body }
  : { body?: never };

type JsonResponse<Body> = { content: { "application/json": Body } };

type RequestOptions<M extends Method, R extends keyof paths> = ParametersOf<
  Operation<M, R>
> &
  BodyOf<Operation<M, R>> & {
    headers?: Record<string, string>;
    signal?: AbortSignal;
  };

type ResponseBody<M extends Method, R extends keyof paths> =
  Operation<M, R> extends {
    responses:
      { 200: JsonResponse<infer Body> } | { 201: JsonResponse<infer Body> };
  }
    ? Body
    : void;

/** The options are required only if the route has a path parameter or a body. */
type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

type TypedMethod<M extends Method> = <R extends Route<M>>(
  route: R,
  ...options: OptionsArgument<RequestOptions<M, R>>
) => Promise<ResponseBody<M, R>>;

/** Requests whose routes, parameters and results follow openapi.json. */
export type JsonClient = { [M in Method]: TypedMethod<M> };
