import express from 'express';

const BODY_LIMIT = '64kb';

export const parseJsonBody = express.json({ limit: BODY_LIMIT });
export const parseFormBody = express.urlencoded({ limit: BODY_LIMIT });
