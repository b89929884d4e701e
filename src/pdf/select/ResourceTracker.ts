import { PDFName, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { decodeContent } from '../content/decodeContent';
import { getDict } from '../core/pdfObjects';
import { runAtLocation } from '../errorLocation';
import { getResource, getResourceContent, getResourceLists, type Content } from './resources';
import { scanResourcePaths } from './scanResourcePaths';

/**
 * Finds out which of a set of candidate resources some content uses. Decoding is slow, so content
 * is scanned only while its resource lists hold a candidate that nothing is yet known to use.
 */
export class ResourceTracker {
  private readonly candidates: ReadonlySet<PDFObject | undefined>;
  private readonly context: PDFContext;
  private readonly usedResources = new Map<PDFObject | undefined, Content | undefined>();
  private readonly candidatesByList = new Map<PDFDict, PDFObject[]>();
  private readonly unresolvedPathsByContent = new Map<Content, string[]>();
  private readonly stack: Content[] = [];

  constructor(candidates: ReadonlySet<PDFObject>, context: PDFContext) {
    this.candidates = candidates;
    this.context = context;
  }

  /** Visits `roots` and all that they draw. Returns the resource lists that it visited. */
  async visitContents(roots: readonly Content[]): Promise<PDFDict[]> {
    for (const root of roots) {
      await runAtLocation({ pageNumber: root.pageNumber }, () => this.visitContent(root));
    }
    return [...this.candidatesByList.keys()];
  }

  isUnusedCandidate(resource: PDFObject | undefined): boolean {
    return this.candidates.has(resource) && !this.usedResources.has(resource);
  }

  private async visitContent(root: Content): Promise<void> {
    for (let content: Content | undefined = root; content; content = this.stack.pop()) {
      const lists = getResourceLists(content);
      for (const list of lists) this.addList(list);
      if (lists.some((list) => this.hasUnusedCandidate(list))) await this.scanContent(content);
    }
  }

  private markUsed(resource: PDFObject): void {
    if (this.usedResources.has(resource)) return;
    const content = getResourceContent(resource);
    this.usedResources.set(resource, content);
    if (content) this.stack.push(content);
  }

  /** A resource that is not a candidate stays in the output, so it counts as used. */
  private addList(list: PDFDict): void {
    if (this.candidatesByList.has(list)) return;
    const candidates: PDFObject[] = [];
    for (const name of list.keys()) {
      const resource = getResource(list, name);
      if (!resource) continue;
      if (this.candidates.has(resource)) candidates.push(resource);
      else this.markUsed(resource);
    }
    this.candidatesByList.set(list, candidates);
  }

  /** Discards used candidates as it goes, so a list that every page shares is read only once. */
  private hasUnusedCandidate(list: PDFDict): boolean {
    const candidates = this.candidatesByList.get(list) ?? [];
    while (candidates.length > 0 && !this.isUnusedCandidate(candidates.at(-1))) candidates.pop();
    return candidates.length > 0;
  }

  /**
   * Marks the resources that `content` uses. Returns the paths that its own resources lack, which
   * viewers look up in those of the content that draws it.
   */
  private async scanContent(content: Content): Promise<string[]> {
    let unresolvedPaths = this.unresolvedPathsByContent.get(content);
    if (unresolvedPaths) return unresolvedPaths;
    unresolvedPaths = [];
    this.unresolvedPathsByContent.set(content, unresolvedPaths);

    const paths = scanResourcePaths(await decodeContent(this.context, content.streams));
    for (const path of paths) {
      const [category = '', name = ''] = path.split('/');
      const resource = getResource(getDict(content.resources, category), PDFName.of(name));
      if (resource) this.markUsed(resource);
      else unresolvedPaths.push(path);
      const nestedContent = this.usedResources.get(resource);
      if (!nestedContent) continue;
      for (const nestedPath of await this.scanContent(nestedContent)) paths.add(nestedPath);
    }
    return unresolvedPaths;
  }
}
