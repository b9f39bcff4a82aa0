/** The keys of `properties` take the prefixes exif, photoshop and xmp. */
export function createXmpPacket(properties: Record<string, string>): string {
  const attributes = Object.entries(properties).map(([name, value]) => `${name}="${value}"`);
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description rdf:about="" xmlns:exif="http://ns.adobe.com/exif/1.0/"
        xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" xmlns:xmp="http://ns.adobe.com/xap/1.0/"
        ${attributes.join(' ')}/>
    </rdf:RDF>
  </x:xmpmeta>`;
}
