export const getSum = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);
export const getMean = (values: readonly number[]) => getSum(values) / values.length;
