import { Button } from '../core/Button'

/** Saves `recordForm`, from useSakeForm or useReviewForm. It shows a spinner while the save waits for a photo. */
export function SaveButton({ recordForm: { submission, photoPicker }, ...buttonProps }) {
  return (
    <Button loading={submission.isPending && photoPicker.progress !== null} onPress={submission.run} {...buttonProps} />
  )
}
