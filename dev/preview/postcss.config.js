/** Metro does not bundle images that CSS refers to. Leaflet's belong to a control and a marker that the preview omits. */
function removeImageDeclarations(root) {
  root.walkDecls('background-image', (declaration) => {
    if (declaration.value.startsWith('url(images/')) declaration.remove();
  });
}

module.exports = { plugins: [removeImageDeclarations] };
