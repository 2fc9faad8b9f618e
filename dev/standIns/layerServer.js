// PLACEHOLDER
export async function respondToLayerRequest() {
  return new Response(null, { status: 404 });
}
