import type { CallMeta } from '@approval/domain';
import { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';
import { type AnyProcedure, call } from '@orpc/server';
import type { Routes } from '#platform/feature.ts';
import type { RequestContext } from '#platform/http/api.ts';
import { errorBody, toRefusal } from '#platform/http/errors.ts';

/** The tools are the calls that the contract opens to API keys, so none can decide a draft. Each request stands alone. */
export async function answerMcp(context: RequestContext, routes: Routes, workspaceId: string): Promise<void> {
  const { services, request, reply } = context;
  const instructions =
    'Submit sales emails for a person to approve, then read the outcome and any replies. Nothing is sent without that approval.';
  const server = new McpServer({ name: 'sales-agent-approval', version: '1' }, { instructions });

  for (const [group, calls] of Object.entries(routes)) {
    for (const [name, procedure] of Object.entries(calls as Record<string, AnyProcedure>)) {
      const { meta, route, inputSchema } = procedure['~orpc'];
      const { access } = meta as CallMeta;
      if (!('apiKey' in access && access.apiKey)) continue;
      // The key says which workspace.
      const { workspaceId: _, ...shape } = inputSchema.shape;
      server.registerTool(
        `${group}_${name}`,
        { description: route.summary, inputSchema: shape },
        async (input: object) => {
          const say = (answer: unknown) => [{ type: 'text' as const, text: JSON.stringify(answer) }];
          return call(procedure, { ...input, workspaceId }, { context }).then(
            (result) => ({ content: say(result), structuredContent: result as Record<string, unknown> }),
            (error) => ({ content: say(errorBody(toRefusal(error, services.log))), isError: true }),
          );
        },
      );
    }
  }

  const transport = new StreamableHTTPServerTransport({
    sessionIdGenerator: undefined,
    enableJsonResponse: true,
  });
  reply.hijack();
  reply.raw.on('close', () => server.close());
  await server.connect(transport);
  await transport.handleRequest(request.raw, reply.raw, request.body);
}
