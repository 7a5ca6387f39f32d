"""What makes a queued write safe to deliver late, twice or concurrently."""
