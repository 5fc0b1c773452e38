// The ids of items that a scene opens by their link.
export const HIDDEN_POST_ID = '5d0c7a4e-1b2f-4c63-9a8d-3e7f6b1c2d90';
export const HIDDEN_LISTING_ID = '8f3b2c61-7d4a-4e95-b1c8-2a6e9d0f4b73';
export const HIDDEN_PROJECT_ID = 'c2a94e17-5b8d-4f30-8e6a-7d1b3c5f9a24';
export const DELETED_AUTHOR_POST_ID = '1e6d8b35-9c2f-4a71-a4d3-6b0e8f2c7d59';
