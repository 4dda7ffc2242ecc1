import {
  createListSchema,
  crossRefQuerySchema,
  idParamsSchema,
  matchDecisionQuerySchema,
  matchDecisionRequestSchema,
  matchDecisionSchema,
} from '@coilside/domain';
import {
  countSchema,
  matchReviewSchema,
  removalQuerySchema,
  reviewedModelSchema,
} from '@coilside/domain/admin';
import {
  countUnreviewedModels,
  getMatchReview,
  listReviewedModels,
} from '../../controllers/admin/matchReview';
import { listMatchDecisions, removeMatchDecision, saveMatchDecision } from '../../controllers/matchDecisions';
import { defineAdminRoute } from './defineAdminRoute';

export const matchDecisionRoutes = [
  defineAdminRoute({
    method: 'get',
    path: '/admin/match-review/models',
    summary: 'List the most looked up models that have matches',
    response: createListSchema(reviewedModelSchema),
    handle: (context) => listReviewedModels(context),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/match-review/count',
    summary: 'Count the most looked up models that have no decision',
    response: countSchema,
    handle: (context) => countUnreviewedModels(context),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/match-review',
    summary: "Get a compressor's matches with their stock and decisions",
    query: crossRefQuerySchema,
    response: matchReviewSchema,
    handle: (context, { query }) => getMatchReview(context, query),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/admin/match-decisions',
    summary: 'List the approved and blocked pairs, the newest first',
    query: matchDecisionQuerySchema,
    response: createListSchema(matchDecisionSchema),
    handle: (context, { query }) => listMatchDecisions(context, { query }),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/admin/match-decisions',
    summary: 'Approve, add or block a replacement for every spelling of a model',
    body: matchDecisionRequestSchema,
    response: matchDecisionSchema,
    handle: (context, { body }) => saveMatchDecision(context, { body }),
  }),
  defineAdminRoute({
    method: 'delete',
    path: '/admin/match-decisions/:id',
    summary: 'Undo a decision',
    params: idParamsSchema,
    query: removalQuerySchema,
    handle: (context, { params, query }) => removeMatchDecision(context, { params, query }),
  }),
];
