import {type Context, useContext} from 'react';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('This hook works only inside App');
  }
  return value;
}
