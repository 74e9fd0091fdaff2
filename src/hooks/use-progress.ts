import { getProgress, type Progress } from "@/domain/progress"
import { useSites } from "@/hooks/use-sites"
import { useUserData } from "@/hooks/use-stores"

export function useProgress(): Progress {
  const sites = useSites()
  const visits = useUserData((state) => state.visits)
  return getProgress(sites, visits)
}
