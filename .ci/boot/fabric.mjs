import {safeAreaMetrics} from './nativeModules.mjs';
import {createStub} from './stub.mjs';

function listTexts({viewName, props, children}) {
  return viewName === 'RCTRawText' ? [props.text] : children.flatMap(listTexts);
}

function cloneNode(node, props, children) {
  return {...node, props: {...node.props, ...props}, children};
}

/** Stands in for Fabric's UI manager, without layout. `onCommit` receives the texts on screen. */
export function createFabric(onCommit) {
  let dispatchEvent;
  return createStub({
    registerEventHandler(handler) {
      dispatchEvent = handler;
    },
    createNode(_tag, viewName, _rootTag, props, instanceHandle) {
      // The provider renders no children before this event.
      if (viewName === 'RNCSafeAreaProvider') {
        setImmediate(() => dispatchEvent(instanceHandle, 'topInsetsChange', safeAreaMetrics));
      }
      return {viewName, props, children: []};
    },
    cloneNodeWithNewProps: (node, props) => cloneNode(node, props, [...node.children]),
    cloneNodeWithNewChildren: node => cloneNode(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot: (_rootTag, childSet) => onCommit(childSet.flatMap(listTexts)),
  });
}
