function getStatus({ dealStatus, price }) {
  return dealStatus ?? (price === null ? 'unavailable' : 'active');
}

export function serializeWish(wish) {
  const status = getStatus(wish);
  const isComparable = status === 'active' && wish.price !== null && wish.savedPrice !== null;
  return {
    id: wish.id,
    kind: wish.dealId ? 'deal' : 'product',
    dealId: wish.dealId,
    productId: wish.productId,
    name: wish.name,
    imageUrl: wish.imageUrl,
    category: wish.category,
    mallName: wish.mallName,
    status,
    savedPrice: wish.savedPrice,
    currentPrice: status === 'deleted' ? null : wish.price,
    priceChange: isComparable ? wish.price - wish.savedPrice : null,
    createdAt: wish.createdAt,
  };
}
