import { VacuumError } from "../services/storage/errors";
import { showToast } from "../stores/toastStore";
import { useAsyncAction } from "./useAsyncAction";

/** Returns [runDeletion, isDeleting]. `onDeleted` is called once the deletion is committed. */
export function useDeletion({ deleteData, successKey, onDeleted }) {
  return useAsyncAction(async () => {
    try {
      await deleteData();
      showToast(successKey);
    } catch (error) {
      if (!(error instanceof VacuumError)) {
        throw error;
      }
      showToast("toast.vacuumFailed");
    }
    onDeleted();
  }, "toast.deleteFailed");
}
