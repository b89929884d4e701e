import { PDFDict, PDFName, type PDFContext, type PDFObject } from 'pdf-lib/cjs';

import { getArray, getDict, getElements, getName, getOneOrMany } from '../core/pdfObjects';
import { concatArrays } from './concatArrays';

/** The layers of one input, with the configuration that sets their state. */
interface LayerSet {
  properties: PDFDict;
  configuration: PDFDict | undefined;
}

function listHiddenLayers({ properties, configuration }: LayerSet): PDFObject[] {
  const offLayers = new Set(getElements(getArray(configuration, 'OFF')));
  const onLayers = new Set(getElements(getArray(configuration, 'ON')));
  const isOffByDefault = getName(configuration, 'BaseState') === 'OFF';
  return getElements(getArray(properties, 'OCGs')).filter(
    (layer) => offLayers.has(layer) || (isOffByDefault && !onLayers.has(layer)),
  );
}

/** The result takes its name from `namedConfiguration`. */
function joinConfigurations(
  layerSets: readonly LayerSet[],
  namedConfiguration: PDFDict | undefined,
  context: PDFContext,
): PDFDict {
  const configurations = layerSets.flatMap(({ configuration }) => configuration ?? []);
  const intents = configurations.flatMap((configuration) => getOneOrMany(configuration, 'Intent'));
  return context.obj({
    Name: namedConfiguration?.get(PDFName.of('Name')),
    Intent: intents.length > 0 ? [...new Set([PDFName.of('View'), ...intents])] : undefined,
    OFF: layerSets.flatMap(listHiddenLayers),
    AS: concatArrays(configurations, 'AS'),
    Locked: concatArrays(configurations, 'Locked'),
    Order: concatArrays(configurations, 'Order'),
    RBGroups: concatArrays(configurations, 'RBGroups'),
  });
}

/** An input's alternate configurations leave the other inputs' layers in their default state. */
function joinAlternateConfigurations(
  layerSets: readonly LayerSet[],
  context: PDFContext,
): PDFDict[] {
  return layerSets.flatMap(({ properties }) => {
    const otherSets = layerSets.filter((layerSet) => layerSet.properties !== properties);
    return getElements(getArray(properties, 'Configs'))
      .map((entry) => context.lookup(entry))
      .filter((configuration) => configuration instanceof PDFDict)
      .map((configuration) =>
        joinConfigurations([{ properties, configuration }, ...otherSets], configuration, context),
      );
  });
}

/** Returns the output's OCProperties, or undefined if no input has layers. */
export function joinLayers(catalogs: readonly PDFDict[], context: PDFContext): PDFDict | undefined {
  const propertiesList = catalogs.flatMap((catalog) => getDict(catalog, 'OCProperties') ?? []);
  const layers = concatArrays(propertiesList, 'OCGs');
  if (!layers) return undefined;
  const layerSets = propertiesList.map((properties) => ({
    properties,
    configuration: getDict(properties, 'D'),
  }));
  const alternates = joinAlternateConfigurations(layerSets, context);
  return context.obj({
    OCGs: layers,
    D: joinConfigurations(layerSets, layerSets[0]?.configuration, context),
    Configs: alternates.length > 0 ? alternates : undefined,
  });
}
