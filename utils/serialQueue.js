/** Returns a function that runs the tasks it is given one at a time, in order. */
export const createSerialQueue = () => {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};
