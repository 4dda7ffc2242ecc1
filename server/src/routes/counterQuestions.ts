import {
  askCounterQuerySchema,
  counterQuestionSchema,
  counterQuestionSummarySchema,
  counterReplySchema,
  createListSchema,
  idParamsSchema,
  proposedPartQuerySchema,
  proposedPartSchema,
} from '@coilside/domain';
import { askCounter, withdrawQuestion } from '../controllers/counterQuestions/ask';
import {
  getQuestion,
  getQuestionPhoto,
  listOwnQuestions,
  listStoreQuestions,
} from '../controllers/counterQuestions/read';
import { previewProposedPart, replyToQuestion } from '../controllers/counterQuestions/reply';
import { defineRoute } from './defineRoute';
import { PHOTO_BODY } from './nameplates';

export const counterQuestionRoutes = [
  defineRoute({
    method: 'post',
    path: '/questions',
    summary:
      "Ask a store's counter for a replacement. The body is a photo or empty. A repeat returns the first question",
    access: 'customer',
    query: askCounterQuerySchema,
    binaryBody: PHOTO_BODY,
    response: counterQuestionSchema,
    status: 201,
    handle: (context, { viewer, query, bytes }) => askCounter(context, viewer, query, bytes),
  }),
  defineRoute({
    method: 'get',
    path: '/questions',
    summary: "List the user's waiting and recently answered questions",
    access: 'signed_in',
    response: createListSchema(counterQuestionSummarySchema),
    handle: (context, { viewer }) => listOwnQuestions(context, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/questions/:id',
    summary: 'Get a question, as the user who asked it or as staff of its store',
    access: 'signed_in',
    params: idParamsSchema,
    response: counterQuestionSchema,
    handle: (context, { viewer, params }) => getQuestion(context, viewer, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/questions/:id/photo',
    summary: "Get a question's photo, as the user who asked it or as staff of its store",
    access: 'signed_in',
    params: idParamsSchema,
    binaryResponse: { contentTypes: ['image/jpeg'] },
    handle: (context, { viewer, params }) => getQuestionPhoto(context, viewer, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/questions/:id',
    summary: "Delete one of the user's questions with its photo",
    access: 'signed_in',
    params: idParamsSchema,
    handle: (context, { viewer, params }) => withdrawQuestion(context, viewer, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/questions',
    summary: "List the waiting and recently answered questions of the staff member's store",
    access: 'staff',
    response: createListSchema(counterQuestionSummarySchema),
    handle: (context, { viewer }) => listStoreQuestions(context, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/questions/:id/grade',
    summary: "Grade a part against a question's compressor, with the customer's price",
    access: 'staff',
    params: idParamsSchema,
    query: proposedPartQuerySchema,
    response: proposedPartSchema,
    handle: (context, { viewer, params, query }) =>
      previewProposedPart(context, viewer, params.id, query.productId),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/questions/:id/reply',
    summary: 'Answer with a part, a note or both. A part that fails on refrigerant or supply is 409',
    access: 'staff',
    params: idParamsSchema,
    body: counterReplySchema,
    response: counterQuestionSchema,
    handle: (context, { viewer, params, body }) => replyToQuestion(context, viewer, params.id, body),
  }),
];
