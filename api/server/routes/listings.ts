import { pageQuerySchema } from '@shotline/core/common/paging';
import {
  listingFiltersSchema,
  listingInputSchema,
  listingQuerySchema,
  listingStatusInputSchema,
  sellerListingQuerySchema,
} from '@shotline/core/listings/schemas';
import type { Router } from 'express';
import { createNotFoundError } from '../lib/apiError.ts';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { findListingDetail, listSellerListings } from '../repositories/listings/listingReads.ts';
import { searchListings } from '../repositories/listings/listingSearch.ts';
import { deleteSavedListing, insertSavedListing, listSavedListings } from '../repositories/listings/savedListings.ts';
import { deleteSavedSearch, listSavedSearches } from '../repositories/listings/savedSearches.ts';
import { listNestedItems } from '../repositories/nestedLists.ts';
import { changeListingStatus, deleteListing, saveListing } from '../services/listings/listings.ts';
import { saveSearch } from '../services/listings/savedSearches.ts';

function registerSavedListingRoutes(router: Router, { database }: ServerContext): void {
  router.get('/saved-listings', async (request, response) => {
    response.json(await listSavedListings(database, request.viewer.id, parseQuery(pageQuerySchema, request.query)));
  });

  router.put('/saved-listings/:id', async (request, response) => {
    const listingId = parseIdParameter(request);
    if (!(await insertSavedListing(database, request.viewer.id, listingId)))
      throw createNotFoundError('Listing', listingId);
    response.status(204).end();
  });

  router.delete('/saved-listings/:id', async (request, response) => {
    await deleteSavedListing(database, request.viewer.id, parseIdParameter(request));
    response.status(204).end();
  });
}

function registerSavedSearchRoutes(router: Router, { database }: ServerContext): void {
  router.get('/saved-searches', async (request, response) => {
    response.json(await listSavedSearches(database, request.viewer.id, parseQuery(pageQuerySchema, request.query)));
  });

  router.put('/saved-searches/:id', async (request, response) => {
    const searchId = parseIdParameter(request);
    response.json(
      await saveSearch(database, request.viewer.id, searchId, parseBody(listingFiltersSchema, request.body)),
    );
  });

  router.delete('/saved-searches/:id', async (request, response) => {
    await deleteSavedSearch(database, request.viewer.id, parseIdParameter(request));
    response.status(204).end();
  });
}

export function registerListingRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.get('/listings', async (request, response) => {
    response.json(await searchListings(database, request.viewer.id, parseQuery(listingQuerySchema, request.query)));
  });

  router.get('/users/:id/listings', async (request, response) => {
    const page = await listNestedItems(database, 'users', parseIdParameter(request), (sellerId) =>
      listSellerListings(database, request.viewer.id, sellerId, parseQuery(sellerListingQuerySchema, request.query)),
    );
    response.json(page);
  });

  router.get('/listings/:id', async (request, response) => {
    const listingId = parseIdParameter(request);
    const listing = await findListingDetail(database, request.viewer.id, listingId);
    if (!listing) throw createNotFoundError('Listing', listingId);
    response.json(listing);
  });

  router.put('/listings/:id', async (request, response) => {
    const listingId = parseIdParameter(request);
    response.json(
      await saveListing(context, request.viewer.id, listingId, parseBody(listingInputSchema, request.body)),
    );
  });

  router.put('/listings/:id/status', async (request, response) => {
    const listingId = parseIdParameter(request);
    const input = parseBody(listingStatusInputSchema, request.body);
    response.json(await changeListingStatus(context, request.viewer.id, listingId, input));
  });

  router.delete('/listings/:id', async (request, response) => {
    await deleteListing(context, request.viewer.id, parseIdParameter(request));
    response.status(204).end();
  });

  registerSavedListingRoutes(router, context);
  registerSavedSearchRoutes(router, context);
}
