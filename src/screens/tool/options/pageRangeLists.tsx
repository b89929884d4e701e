import type { ReactNode } from 'react';

import { PageRangeGrid } from '../pages/PageRangeGrid';
import type { PageListProps } from './optionsProps';

export function RemovePagesList(props: PageListProps<'removePages'>): ReactNode {
  return <PageRangeGrid {...props} toolId="removePages" />;
}

export function ExtractPagesList(props: PageListProps<'extractPages'>): ReactNode {
  return <PageRangeGrid {...props} toolId="extractPages" />;
}

export function RotatePagesList(props: PageListProps<'rotate'>): ReactNode {
  return <PageRangeGrid {...props} toolId="rotate" defaultsToAll />;
}

export function ToImagesPagesList(props: PageListProps<'toImages'>): ReactNode {
  return <PageRangeGrid {...props} toolId="toImages" defaultsToAll />;
}
