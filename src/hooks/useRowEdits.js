// Edits are kept in the params of the route that lists the rows, because the row editor is a route
// of its own and params cannot hold a callback.
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

const NO_EDITS = {};

/** For the screen that lists import rows. `fieldsByRowNumber` holds each edited row's fields. */
export function useRowEdits() {
  const navigation = useNavigation();
  const route = useRoute();
  const fieldsByRowNumber = route.params?.fieldsByRowNumber ?? NO_EDITS;

  function editRow({ rowNumber, fields }, title) {
    navigation.navigate('ImportRowEditor', {
      title,
      rowNumber,
      fields,
      fieldsByRowNumber,
      listRouteKey: route.key,
    });
  }

  return {
    fieldsByRowNumber,
    hasEdits: fieldsByRowNumber !== NO_EDITS,
    editRow,
    clearEdits: () => navigation.setParams({ fieldsByRowNumber: undefined }),
  };
}

/** For the row editor. Returns the function that hands the edited fields back to the list. */
export function useSaveRowEdit() {
  const navigation = useNavigation();
  const { rowNumber, fieldsByRowNumber, listRouteKey } = useRoute().params;
  return function saveRowEdit(fields) {
    const params = { fieldsByRowNumber: { ...fieldsByRowNumber, [rowNumber]: fields } };
    navigation.dispatch({ ...CommonActions.setParams(params), source: listRouteKey });
  };
}
